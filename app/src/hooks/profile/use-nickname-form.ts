import { zodResolver } from "@hookform/resolvers/zod";
import { NICKNAME_MAX_LENGTH, nicknameSchema } from "@machiayumi/contract";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

const errorCodeSchema = z.enum(["nickname_empty", "nickname_too_long", "nickname_bad_character"]);

/** With a `fallback`, the field may be left empty. */
export function useNicknameForm({ initial, fallback = "" }: { initial: string; fallback?: string }) {
  const { t } = useTranslation();
  const nickname = z
    .string()
    .transform((typed) => typed.trim() || fallback)
    .pipe(nicknameSchema);
  const form = useForm({ defaultValues: { nickname: initial }, resolver: zodResolver(z.object({ nickname })) });

  const errorText = (code: string) =>
    t(`settings.nickname.${errorCodeSchema.parse(code)}`, { max: NICKNAME_MAX_LENGTH });
  return { control: form.control, handleSubmit: form.handleSubmit, errorText };
}
