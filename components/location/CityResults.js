import MapPin from "lucide-react-native/icons/map-pin";
import { ListGroup, ListRow } from "../ui";

export default function CityResults({ cities, onSelect }) {
  if (cities.length === 0) return null;
  return (
    <ListGroup>
      {cities.map((city) => (
        <ListRow
          key={`${city.name},${city.lat},${city.lon}`}
          icon={MapPin}
          label={city.name}
          description={[city.region, city.country].filter(Boolean).join(", ")}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
}
