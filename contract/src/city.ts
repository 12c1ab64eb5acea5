import settings from "@machiayumi/city/city.json" with { type: "json" };

export const city = settings;
