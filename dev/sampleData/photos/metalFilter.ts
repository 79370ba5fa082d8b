interface Metal {
  baseColor: string;
  patinaColor: string;
  /** From 0 (matte) to 1 (polished). */
  shine: number;
  /** From 0 (as struck) to 1 (pitted, with a ragged edge). */
  corrosion: number;
}

const METALS = {
  silver: { baseColor: '#B9B7AE', patinaColor: '#4B463E', shine: 0.7, corrosion: 0.3 },
  gold: { baseColor: '#DDA730', patinaColor: '#8A5A16', shine: 1, corrosion: 0.08 },
  bronze: { baseColor: '#5C5634', patinaColor: '#4F8068', shine: 0.35, corrosion: 0.8 },
  copper: { baseColor: '#7A5234', patinaColor: '#48604A', shine: 0.35, corrosion: 0.55 },
  brass: { baseColor: '#967A3E', patinaColor: '#4A6248', shine: 0.5, corrosion: 0.45 },
  lead: { baseColor: '#BDB6A2', patinaColor: '#7C705A', shine: 0.12, corrosion: 0.9 },
  aluminum: { baseColor: '#C3C6C8', patinaColor: '#857A68', shine: 0.8, corrosion: 0.2 },
} satisfies Record<string, Metal>;

export type MetalName = keyof typeof METALS;

/** An SVG filter, `#metal`, that lights a height map from the upper left and puts patina in its recesses. */
export function drawMetalFilter(metalName: MetalName, seed: number): string {
  const { baseColor, patinaColor, shine, corrosion } = METALS[metalName];
  const light = '<feDistantLight azimuth="232" elevation="44"/>';
  return `<filter id="metal" filterUnits="userSpaceOnUse" x="-270" y="-270" width="560" height="560"
    color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.016" numOctaves="5" seed="${seed}" result="noise"/>
    <feDisplacementMap in="SourceGraphic" in2="noise" scale="${corrosion * 15}"
      xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="0.7" result="shape"/>
    <feColorMatrix type="luminanceToAlpha"/>
    <feComposite in2="shape" operator="in"/>
    <feGaussianBlur stdDeviation="2.2" result="relief"/>
    <feComposite in2="noise" operator="arithmetic" k2="0.85" k3="${0.03 + corrosion * 0.17}" result="height"/>
    <feDiffuseLighting in="height" surfaceScale="34" diffuseConstant="1.15" result="diffuse">${light}</feDiffuseLighting>
    <feSpecularLighting in="height" surfaceScale="34" specularConstant="${shine}" specularExponent="26"
      lighting-color="#FFF4DC" result="specular">${light}</feSpecularLighting>
    <feComposite in="noise" in2="relief" operator="arithmetic" k2="2.6" k3="-1.1" k4="${corrosion * 0.5 - 0.6}" result="patinaMask"/>
    <feFlood flood-color="${baseColor}" result="base"/>
    <feFlood flood-color="${patinaColor}"/>
    <feComposite in2="patinaMask" operator="in"/>
    <feComposite in2="base"/>
    <feComposite in2="diffuse" operator="arithmetic" k1="0.95" k2="0.22"/>
    <feComposite in2="specular" operator="arithmetic" k2="1" k3="0.6"/>
    <feComposite in2="shape" operator="in"/>
  </filter>`;
}
