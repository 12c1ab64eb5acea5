import { LANGUAGES } from "@machiayumi/contract";
import { Segments } from "@/components/form/segments";
import { useChangeProfile, useProfile } from "@/hooks/profile/use-profile";

// Each in its own language, so that it can be found from the other.
const NAMES = { ja: "日本語", en: "English" };

export function LanguageSwitch() {
  const changeProfile = useChangeProfile();
  return (
    <Segments
      options={LANGUAGES}
      value={useProfile().language}
      labelOf={(language) => NAMES[language]}
      onChange={(language) => changeProfile.mutate({ language })}
    />
  );
}
