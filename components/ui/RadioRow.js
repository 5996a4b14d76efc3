import CheckCircle from "./CheckCircle";
import ListRow from "./ListRow";

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={<CheckCircle isChecked={isSelected} />}
    />
  );
}
