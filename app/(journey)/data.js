export { DataScreen as default } from "../../components/backup";
