/** The first character of a person's name, in a circle. */
export function Initial({ name }: { name: string }) {
  return (
    <span
      aria-hidden
      className="grid size-10 shrink-0 place-items-center rounded-full bg-primary-soft font-bold text-primary"
    >
      {Array.from(name)[0]}
    </span>
  );
}
