export { ComparisonLayout as default } from "../../components/media";
