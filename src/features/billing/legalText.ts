export type LegalSection = { heading: string; body: string };

export const TERMS_SECTIONS: LegalSection[] = [
  {
    heading: "Using Stickwise",
    body: "You may use Stickwise and its lessons for your own practice and teaching. Please don’t resell or republish the lessons, or interfere with the service or other people’s accounts.",
  },
  {
    heading: "Stickwise Pro",
    body: "Pro is a monthly or yearly subscription that opens every course, the Expert profile and unlimited saved grooves. The App Store or Google Play charges the price shown when you confirm the purchase. One subscription serves one Stickwise account.",
  },
  {
    heading: "Renewal and cancelling",
    body: "Your subscription renews at the end of each period unless you cancel at least 24 hours before. Cancel from Settings, under Manage subscription, and you keep Pro until the period ends. Deleting the app or your account does not cancel it.",
  },
  {
    heading: "Refunds",
    body: "The store that took your payment handles refunds under its own rules. A refund ends Pro.",
  },
  {
    heading: "When Pro ends",
    body: "You keep your progress and can still open, edit and practise every groove you saved. Pro lessons and the Expert profile lock again, and saving new grooves stops at the free limit.",
  },
  {
    heading: "Your grooves",
    body: "What you compose is yours. We store it only to keep it safe and bring it to your other devices.",
  },
  {
    heading: "Play safely",
    body: "Keep the volume at a comfortable level, take breaks, and stop if anything hurts. Grades depend on your kit, device and calibration, and are a practice aid rather than a qualification.",
  },
  {
    heading: "Your rights",
    body: "Nothing in these terms limits the rights you have as a consumer where you live.",
  },
];

export const PRIVACY_SECTIONS: LegalSection[] = [
  {
    heading: "The short version",
    body: "Stickwise has no adverts, analytics or trackers, and we don’t sell your data.",
  },
  {
    heading: "Without an account",
    body: "Your practice stays on this device. The app contacts our server only to find out whether you’re online.",
  },
  {
    heading: "With an account",
    body: "We store your email address, display name, default profile, latency offset, practice sessions, lesson progress and grooves, so that they follow you between devices. We use your address only to send sign-in codes, and briefly keep your network address to limit sign-in attempts.",
  },
  {
    heading: "Purchases",
    body: "The App Store or Google Play takes your payment, and we never see your card. We check the store’s proof of purchase with that store, and keep it with your account to know whether Pro is active.",
  },
  {
    heading: "Bluetooth and USB",
    body: "They are used only to find your kit and receive its hits. Kit layouts and calibration stay on this device. Stickwise never records sound or your location.",
  },
  {
    heading: "Your choices",
    body: "In Settings you can download everything in your account, or delete the account. Deleting it removes your data from our server and from this device.",
  },
];
