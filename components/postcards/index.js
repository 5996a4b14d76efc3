import { createMediaComponent } from "../media";

export const PostcardOffer = createMediaComponent("PostcardOffer");
export const PostcardsLayout = createMediaComponent("PostcardsLayout");
