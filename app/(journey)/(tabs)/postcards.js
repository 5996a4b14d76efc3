export { PostcardsLayout as default } from "../../../components/postcards";
