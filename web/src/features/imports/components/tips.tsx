import type { LucideIcon } from "lucide-react";

export function Tips({ tips }: { tips: { icon: LucideIcon; title: string; text: string }[] }) {
  return (
    <ul className="grid gap-6 py-2 lg:grid-cols-3">
      {tips.map(({ icon: Icon, title, text }) => (
        <li key={title} className="flex items-start gap-3">
          <span className="rounded-lg bg-primary-soft p-2.5 text-primary">
            <Icon />
          </span>
          <div>
            <h3 className="font-bold">{title}</h3>
            <p className="text-quiet">{text}</p>
          </div>
        </li>
      ))}
    </ul>
  );
}
