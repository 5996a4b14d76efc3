export { default as ArticleSections } from "./ArticleSections";
export { default as ChallengeGroup } from "./ChallengeGroup";
export { default as LinkGroups } from "./LinkGroups";
export { default as RenameSheet } from "./RenameSheet";
