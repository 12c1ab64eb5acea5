// Plain JavaScript, because an older Node cannot load the TypeScript that would otherwise say this.
if (Number.parseInt(process.versions.node) < 24) {
  console.error(`Machiayumi needs Node 24 or later, and this is ${process.version}: install it and try again.`);
  process.exit(1);
}
