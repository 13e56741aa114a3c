import { Sheet } from "@/components/ui";

import { useNameStep } from "../hooks/useNameStep";

type SaveSheetProps = {
  initialName: string;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
};

export function SaveSheet(props: SaveSheetProps) {
  const nameStep = useNameStep({ title: "Name your groove", submitLabel: "Save groove", ...props });
  return <Sheet {...nameStep} />;
}
