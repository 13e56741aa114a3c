export type LicenceNotice = {
  name: string;
  /** The short name of the licence, such as "MIT". */
  licence: string;
  text: string;
};

export type LicenceSection = { title: string; notices: LicenceNotice[] };
