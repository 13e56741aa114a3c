import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";

import { createDevServices } from "./devServices";
import { DevTools } from "./menu/DevTools";

const { services, standIns } = createDevServices();

registerRootComponent(createApp(services, <DevTools standIns={standIns} />));
