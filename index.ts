import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";
import { createDeviceServices } from "@/services/deviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's origin at build time");

registerRootComponent(createApp(createDeviceServices(apiUrl.replace(/\/+$/, ""))));
