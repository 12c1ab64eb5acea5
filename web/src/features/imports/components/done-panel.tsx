import { CircleCheck, Upload } from "lucide-react";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonLink } from "@/components/button";
import { Panel } from "@/components/panel";

interface Props {
  title: string;
  next: { to: string; label: string };
  onAgain: () => void;
  children: ReactNode;
}

export function DonePanel({ title, next, onAgain, children }: Props) {
  const { t } = useTranslation();
  const heading = useRef<HTMLHeadingElement>(null);

  // The button that had the focus is gone.
  useEffect(() => heading.current?.focus(), []);

  return (
    <Panel>
      <h2 ref={heading} tabIndex={-1} className="flex items-center gap-3 text-xl font-bold wrap-anywhere outline-none">
        <CircleCheck className="size-8 text-good" />
        {title}
      </h2>
      {children}
      <div className="flex flex-wrap gap-2">
        <ButtonLink to={next.to} variant="primary">
          {next.label}
        </ButtonLink>
        <Button icon={Upload} onClick={onAgain}>
          {t("imports.another")}
        </Button>
      </div>
    </Panel>
  );
}
