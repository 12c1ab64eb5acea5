/** Says what the colours of a chart or a map mean. */
export function ColorKey({ entries }: { entries: { label: string; color: string }[] }) {
  return (
    <p className="flex flex-wrap gap-x-4 text-sm text-quiet">
      {entries.map(({ label, color }) => (
        <span key={label} className="flex items-center gap-1.5">
          <span className="size-3 rounded-full" style={{ background: color }} />
          {label}
        </span>
      ))}
    </p>
  );
}
