import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/display/icon";
import { RecordingStrip } from "@/components/footprints/recording-strip";
import { BrandBar } from "@/components/layout/brand-bar";
import { TabBar } from "@/components/layout/tab-bar";
import type { IconName } from "@/constants/icons";
import type { TabParams } from "@/constants/routes";
import { ArScreen } from "@/screens/ar-screen";
import { CampaignsScreen } from "@/screens/campaigns-screen";
import { FootprintsScreen } from "@/screens/footprints-screen";
import { HomeScreen } from "@/screens/home-screen";
import { MapScreen } from "@/screens/map-screen";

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
        tabBar={(props) => (
          <>
            {props.state.routeNames[props.state.index] !== "Footprints" && <RecordingStrip />}
            <TabBar {...props} />
          </>
        )}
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
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Ar" component={ArScreen} />
        <Tab.Screen name="Campaigns" component={CampaignsScreen} />
        <Tab.Screen name="Footprints" component={FootprintsScreen} />
      </Tab.Navigator>
    </>
  );
}
