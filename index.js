import "@expo/metro-runtime";
import { createDeviceServices } from "./shell/deviceServices";
import { registerApp } from "./shell/registerApp";

registerApp({ createServices: createDeviceServices });
