/** ITU-R BT.2408 puts the white of an SDR picture at this luminance in an HDR one. */
const REFERENCE_WHITE_NITS = 203;
const NOMINAL_PEAK_NITS = 1000;

/** Converts HLG or PQ to linear SDR light in BT.709 primaries, compressing only the highlights. */
export const TONE_MAPPING_FILTERS = [
  `zscale=transfer=linear:npl=${REFERENCE_WHITE_NITS}`,
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  `tonemap=mobius:param=0.5:desat=0:peak=${NOMINAL_PEAK_NITS / REFERENCE_WHITE_NITS}`,
];
