import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { Petals } from "@/src/components/ui/Petals";
import { SystemThemeProvider } from "@/src/theme/ThemeProvider";

test.each([0, 5])("%i filled petals are drawn without an empty path", (filledCount) => {
  render(<Petals filledCount={filledCount} size={32} />, { wrapper: SystemThemeProvider });

  const pathData = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);

  expect(pathData).toEqual([expect.stringMatching(/^M/)]);
});
