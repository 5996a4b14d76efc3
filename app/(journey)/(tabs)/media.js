export { MediaLayout as default } from "../../../components/media";
