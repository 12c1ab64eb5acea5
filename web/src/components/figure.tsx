/** One number with its label. Place it in a <dl>. */
export function Figure({ label, value, unit }: { label: string; value: string; unit?: string }) {
  return (
    <div>
      <dt className="text-sm text-quiet">{label}</dt>
      <dd>
        <span className="font-figure text-2xl font-bold">{value}</span>
        {unit && ` ${unit}`}
      </dd>
    </div>
  );
}
