export { ViewerLayout as default } from "../../components/media";
