import "@expo/metro-runtime";
import { registerApp } from "../shell/registerApp";
import DevPanel from "./panel/DevPanel";
import { createDevServices } from "./services";

registerApp({ createServices: createDevServices, Overlay: DevPanel });
