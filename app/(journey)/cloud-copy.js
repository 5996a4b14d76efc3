export { CloudCopyScreen as default } from "../../components/backup";
