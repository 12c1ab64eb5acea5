import { useState } from "react";
import { NicknamePage } from "@/components/onboarding/nickname-page";
import { ONBOARDING_PAGES } from "@/components/onboarding/onboarding-page";
import { PermissionPage } from "@/components/onboarding/permission-page";
import { WelcomePage } from "@/components/onboarding/welcome-page";
import { useBackButton } from "@/hooks/display/use-back-button";
import { useFinishOnboarding } from "@/hooks/profile/use-profile";

export function OnboardingScreen() {
  const [index, setIndex] = useState(0);
  const finish = useFinishOnboarding();
  const page = ONBOARDING_PAGES[index] ?? "welcome";
  const goOn = () => (index === ONBOARDING_PAGES.length - 1 ? finish.mutate() : setIndex(index + 1));

  useBackButton(index > 0, () => setIndex(index - 1));

  if (page === "welcome") return <WelcomePage onDone={goOn} />;
  if (page === "nickname") return <NicknamePage onDone={goOn} />;
  return <PermissionPage key={page} name={page} onDone={goOn} />;
}
