export { CaptureLayout as default } from "../../components/media";
