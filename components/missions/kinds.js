import BookOpen from "lucide-react-native/icons/book-open";
import Camera from "lucide-react-native/icons/camera";
import Droplet from "lucide-react-native/icons/droplet";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Flower2 from "lucide-react-native/icons/flower-2";
import Salad from "lucide-react-native/icons/salad";
import Sparkle from "lucide-react-native/icons/sparkle";

export const KIND_ICONS = {
  workout: Dumbbell,
  water: Droplet,
  mindful: Flower2,
  photo: Camera,
  reading: BookOpen,
  diet: Salad,
  other: Sparkle,
};

export const KIND_LABELS = {
  workout: "Workout",
  water: "Water",
  mindful: "Mindful",
  photo: "Photo",
  reading: "Reading",
  diet: "Diet",
  other: "Other",
};
