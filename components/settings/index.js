export { default as ArticleSections } from "./ArticleSections";
