import { Tabs } from "expo-router/js-tabs";
import { TabBar, TabScene } from "../../../components/frame";

const renderTabBar = (props) => <TabBar {...props} />;
const renderTabScene = ({ children }) => <TabScene>{children}</TabScene>;

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={renderTabBar}
      screenLayout={renderTabScene}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
