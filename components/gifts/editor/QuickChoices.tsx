import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';

interface QuickChoicesProps<Choice> {
  label: string;
  choices: readonly Choice[];
  nameOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** One-tap ways to fill the empty field above. */
export default function QuickChoices<Choice>(props: QuickChoicesProps<Choice>) {
  const { label, choices, nameOf, onChoose } = props;
  if (choices.length === 0) return null;
  return (
    <ChipRow scrolls label={label}>
      {choices.map((choice, index) => (
        <Chip key={index} label={nameOf(choice)} onPress={() => onChoose(choice)} />
      ))}
    </ChipRow>
  );
}
