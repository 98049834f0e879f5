import type { ThemeId } from '../settings/settings';

export type SkyPhase =
  'night' | 'dawn' | 'morning' | 'noon' | 'afternoon' | 'sunset' | 'dusk';

export type SkyColors = readonly [top: string, middle: string, bottom: string];

export const SKY_PALETTES: Record<ThemeId, Record<SkyPhase, SkyColors>> = {
  emerald: {
    night: ['#070C24', '#121C47', '#1E2B5A'],
    dawn: ['#16225C', '#4A4488', '#B5566E'],
    morning: ['#1B5AAE', '#2A70BE', '#4C86B4'],
    noon: ['#0F56B3', '#1C6FCB', '#3B8CD6'],
    afternoon: ['#27569F', '#4E69A6', '#B07A4E'],
    sunset: ['#33357F', '#7B4A86', '#D65A35'],
    dusk: ['#1C2260', '#4A3670', '#A84A5C'],
  },
  lapis: {
    night: ['#02052A', '#06125C', '#0C2384'],
    dawn: ['#070F56', '#1A2C96', '#5B62C8'],
    morning: ['#0F1F8A', '#1D3FC0', '#3C6FDC'],
    noon: ['#0B1A94', '#1738D2', '#2E6BF0'],
    afternoon: ['#101C80', '#2A3DB4', '#8A7BB0'],
    sunset: ['#111668', '#38369E', '#C0704E'],
    dusk: ['#080E4E', '#1C2480', '#54479E'],
  },
  desert: {
    night: ['#120A06', '#2A170C', '#452610'],
    dawn: ['#2E1A1E', '#6A3626', '#BA6430'],
    morning: ['#7A4014', '#9E5A1A', '#C2842E'],
    noon: ['#86400A', '#A85A0C', '#CC8418'],
    afternoon: ['#74340F', '#9E4C16', '#C87428'],
    sunset: ['#4E1E16', '#92361A', '#D8621E'],
    dusk: ['#2A1410', '#582618', '#9A4420'],
  },
  rose: {
    night: ['#160714', '#33102A', '#4E1A3A'],
    dawn: ['#34143E', '#74305E', '#C05C6C'],
    morning: ['#86285A', '#AC426C', '#CC6E7E'],
    noon: ['#921F52', '#B83866', '#D8647E'],
    afternoon: ['#7E2650', '#A8425E', '#C8705A'],
    sunset: ['#541C4E', '#98305A', '#DA563E'],
    dusk: ['#30113A', '#62204C', '#A43C54'],
  },
  violet: {
    night: ['#0D0724', '#20124A', '#341E66'],
    dawn: ['#21145A', '#523490', '#A456A0'],
    morning: ['#46309E', '#664CBC', '#8C74CC'],
    noon: ['#4526AE', '#6644CE', '#8E6EE0'],
    afternoon: ['#462E96', '#704CAC', '#B07490'],
    sunset: ['#38207A', '#7C3A92', '#D05858'],
    dusk: ['#20125A', '#48247C', '#8E3C84'],
  },
  onyx: {
    night: ['#000000', '#000000', '#0A0F24'],
    dawn: ['#000000', '#000000', '#3A1A26'],
    morning: ['#000000', '#000000', '#12283C'],
    noon: ['#000000', '#000000', '#0E2A48'],
    afternoon: ['#000000', '#000000', '#362414'],
    sunset: ['#000000', '#000000', '#4A1C0E'],
    dusk: ['#000000', '#000000', '#32141E'],
  },
};
