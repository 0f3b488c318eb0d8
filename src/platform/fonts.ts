import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import ionicons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";

export async function loadFonts() {
  const fonts = { Inter_400Regular, Inter_600SemiBold, SourceSerif4_600SemiBold, ionicons };
  // The system's font stands in for one that fails to load.
  const loading = loadAsync(fonts).catch(() => {});
  // A browser redraws text when its font arrives; a phone does not.
  if (Platform.OS !== "web") await loading;
}
