import { defineTexts } from "../define-texts";

export const spots = defineTexts({
  ja: {
    categories: {
      facility: "市の施設",
      tourism: "観光施設",
      heritage: "近代化遺産・文化財",
      mileageShop: "健康マイレージ協力店",
      arSpot: "ARスポット",
    },
    distanceFromMe: "ここから {{distance}}",
    findingPosition: "現在地を確認しています",
    showDistance: "ここからの距離を表示",
    needsLocation: "位置情報をオンにすると、ここからの距離がわかります。",
    showOnMap: "マップで見る",
    mapFailed: "地図を表示できませんでした。端末の空き容量を確かめてください。",
  },
  en: {
    categories: {
      facility: "City facility",
      tourism: "Sightseeing",
      heritage: "Heritage and culture",
      mileageShop: "Health mileage shop",
      arSpot: "AR spot",
    },
    distanceFromMe: "{{distance}} from me",
    findingPosition: "Finding your position",
    showDistance: "Show distance from me",
    needsLocation: "Turn location on to see how far away this is.",
    showOnMap: "Show on map",
    mapFailed: "The map could not be drawn. Check that the phone has free space.",
  },
});
