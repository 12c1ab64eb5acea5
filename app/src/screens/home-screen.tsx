import { NextPhotoCard } from "@/components/album/next-photo-card";
import { UnlockCelebration } from "@/components/album/unlock-celebration";
import { CampaignBanner } from "@/components/campaigns/campaign-banner";
import { Shortcuts } from "@/components/home/shortcuts";
import { Screen } from "@/components/layout/screen";
import { LatestNotice } from "@/components/notices/latest-notice";
import { CountingOffBanner } from "@/components/steps/counting-off-banner";
import { TodayCard } from "@/components/steps/today-card";
import { useRefresh } from "@/hooks/session/use-sync";
import { useStepHistory } from "@/hooks/steps/use-step-history";

export function HomeScreen() {
  const week = useStepHistory(7);
  const refresh = useRefresh();
  if (!week) return <Screen />;

  return (
    <Screen refresh={refresh}>
      <TodayCard week={week} />
      <CountingOffBanner />
      <NextPhotoCard />
      <Shortcuts averageSteps={week.average} />
      <CampaignBanner />
      <LatestNotice />
      <UnlockCelebration />
    </Screen>
  );
}
