import type { Settings } from "@/domain/settings/settings";

export type SectionProps = { settings: Settings; onChange: (changes: Partial<Settings>) => void };
