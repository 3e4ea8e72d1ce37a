import Inter_400Regular from '../../assets/fonts/Inter_400Regular.ttf';
import Inter_500Medium from '../../assets/fonts/Inter_500Medium.ttf';
import Inter_600SemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold.ttf';
import MaterialDesignIcons from '../../assets/fonts/MaterialDesignIcons.ttf';

/** Made by scripts/fonts.mjs. package.json keeps the whole icon font from being linked in as well. */
export const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  MaterialDesignIcons,
};
