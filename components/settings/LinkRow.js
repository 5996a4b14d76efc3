import { router } from "expo-router";
import { ListRow } from "../ui";

export default function LinkRow({ href, ...rowProps }) {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}
