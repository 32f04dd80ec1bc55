import { Icon, type IconName } from '../../components/ui/Icon';
import { TileChoice, TileField } from './TileChoice';

const CHOICES: [IconName, string][] = [
  ['leaf-outline', 'Leaf'],
  ['sunny-outline', 'Sun'],
  ['moon-outline', 'Moon'],
  ['bed-outline', 'Bed'],
  ['water-outline', 'Water'],
  ['nutrition-outline', 'Apple'],
  ['restaurant-outline', 'Meal'],
  ['walk-outline', 'Walk'],
  ['bicycle-outline', 'Bicycle'],
  ['barbell-outline', 'Weights'],
  ['body-outline', 'Stretch'],
  ['medkit-outline', 'Medicine'],
  ['heart-outline', 'Heart'],
  ['people-outline', 'People'],
  ['book-outline', 'Book'],
  ['pencil-outline', 'Pencil'],
  ['musical-notes-outline', 'Music'],
  ['language-outline', 'Language'],
  ['call-outline', 'Phone'],
  ['home-outline', 'Home'],
  ['wallet-outline', 'Wallet'],
];

export function IconField({
  value,
  onChange,
}: {
  value: IconName;
  onChange(icon: IconName): void;
}) {
  return (
    <TileField role="radiogroup" label="Icon">
      {CHOICES.map(([icon, label]) => (
        <TileChoice
          key={icon}
          role="radio"
          label={label}
          chosen={icon === value}
          onPress={() => onChange(icon)}
        >
          <Icon name={icon} color={icon === value ? 'onAccent' : 'muted'} />
        </TileChoice>
      ))}
    </TileField>
  );
}
