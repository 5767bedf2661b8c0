/** The accent colours of the panda art. */
export const CONFETTI_COLORS = ['#FFC94A', '#7CC47F', '#F4715C', '#B5A2EE', '#8CC4F0'];
