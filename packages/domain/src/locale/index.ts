export const LANGUAGES = ['ko', 'en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type LocalizedNames = Partial<Record<Language, string>>;

/** An entity with its local `name` and the known translations of it. */
export interface NamedEntity {
  name: string;
  names: LocalizedNames;
}

export function getLocalizedName(entity: NamedEntity, language: Language): string {
  return entity.names[language] ?? entity.name;
}
