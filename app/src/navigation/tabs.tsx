import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/display/icon";
import { BrandBar } from "@/components/layout/brand-bar";
import { TabBar } from "@/components/layout/tab-bar";
import type { IconName } from "@/constants/icons";
import type { TabParams } from "@/constants/routes";
import { HomeScreen } from "@/screens/home-screen";

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, { focused: IconName; resting: IconName }> = {
  Home: { focused: "home", resting: "home-outline" },
  Map: { focused: "map", resting: "map-outline" },
  Ar: { focused: "camera", resting: "camera-outline" },
  Campaigns: { focused: "gift", resting: "gift-outline" },
  Footprints: { focused: "shoe-print", resting: "shoe-print" },
};

export function Tabs() {
  const { t } = useTranslation();
  return (
    <>
      <BrandBar />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          title: t(`common.tabs.${name}`),
          tabBarIcon: ({ focused }) =>
            focused ? (
              <Icon name={ICONS[name].focused} size={26} color="primary" />
            ) : (
              <Icon name={ICONS[name].resting} size={26} color="quiet" />
            ),
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
      </Tab.Navigator>
    </>
  );
}
