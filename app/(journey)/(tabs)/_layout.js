import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../../../components/frame";

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabsLayout() {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
