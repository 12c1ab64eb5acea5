import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/dialog/sheet";
import { Banner } from "@/components/status/banner";
import { useHealthName } from "@/hooks/display/use-health-name";
import { useStepSource } from "@/hooks/steps/use-step-source";
import { SourceControls } from "./source-controls";

export function CountingOffBanner() {
  const { t } = useTranslation();
  const health = useHealthName();
  const status = useStepSource();
  const [choosing, setChoosing] = useState(false);
  if (!status || (status.source && !status.unproven)) return null;

  const whyOff = status.motionGranted ? "steps.off.recorderOff" : "steps.off.notAllowed";
  return (
    <>
      <Banner
        tone="caution"
        icon="shoe-print"
        title={t(status.unproven ? "steps.off.unsureTitle" : "steps.off.title")}
        message={t(status.unproven ? "steps.off.unsure" : whyOff, { health })}
        action={{ label: t("steps.off.action"), onPress: () => setChoosing(true) }}
      />
      {choosing && (
        <Sheet title={t("steps.source.label")} onClose={() => setChoosing(false)}>
          <SourceControls {...status} />
        </Sheet>
      )}
    </>
  );
}
