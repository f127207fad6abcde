import { useAppearance } from '../../context/AppearanceContext';
import { RADIUS, SPACE, TARGET } from '../../globalStyles';

/** The outlined box that every input shares. */
export const useBoxStyle = ({ hasError = false } = {}) => {
  const { colors } = useAppearance();
  return {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: hasError ? colors.error : colors.outline,
    backgroundColor: colors.card,
  };
};
