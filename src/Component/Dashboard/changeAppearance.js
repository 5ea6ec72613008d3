/** Returns the icon, tone, short text and spoken text of a change from the previous period. */
export const getChangeAppearance = percent => {
  if (percent === 0) {
    return {
      icon: 'trending-neutral',
      tone: 'neutral',
      text: '0% vs. prior',
      spokenText: 'the same as the previous period',
    };
  }
  const isIncrease = percent > 0;
  const size = `${Math.abs(percent)}%`;
  return {
    icon: isIncrease ? 'trending-up' : 'trending-down',
    tone: isIncrease ? 'success' : 'danger',
    text: `${size} vs. prior`,
    spokenText: `${isIncrease ? 'up' : 'down'} ${size} from the previous period`,
  };
};
