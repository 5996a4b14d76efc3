export { FlipBookLayout as default } from "../../components/media";
