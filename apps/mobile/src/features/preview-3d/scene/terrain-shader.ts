import { VERTICAL_EXAGGERATION } from '@hiking/terrain/camera';

/**
 * Marches one ray per pixel over the height atlas, and reads the lit ground from the color atlas. It
 * is the GPU counterpart of `renderScene`, with the same camera, haze and sky. Positions are meters
 * east and north of the scene's origin, and a region is an `AtlasRegion`.
 */
export const TERRAIN_SHADER_SOURCE = `
uniform shader heightAtlas;
uniform shader colorAtlas;

uniform float4 innerHeightRegion;
uniform float4 outerHeightRegion;
uniform float4 innerColorRegion;
uniform float4 outerColorRegion;
uniform float4 skyRegion;
uniform float2 radiiM;
uniform float maxElevationM;
uniform float baseElevationM;
uniform float heightM;
uniform float3 hazeColor;
uniform float grainStrength;

uniform float3 camera;
uniform float2 forward;
uniform float2 vanishingPoint;
uniform float focalLengthPx;
uniform float nearDepthM;
uniform float farDepthM;
uniform float hazeDepthM;

const float EXAGGERATION = ${VERTICAL_EXAGGERATION.toFixed(3)};
const int MAX_STEP_COUNT = 80;
// A ray can miss the crest of a ridge that is steeper than this.
const float MAX_SLOPE = 0.8;
const float MIN_STEP_PER_DEPTH = 0.008;

float2 toAtlasPoint(float2 position, float4 innerRegion, float4 outerRegion) {
  float isOuter = step(radiiM.x, max(abs(position.x), abs(position.y)));
  float4 region = mix(innerRegion, outerRegion, isOuter);
  float2 fraction = 0.5 + float2(0.5, -0.5) * position / mix(radiiM.x, radiiM.y, isOuter);
  return region.xy + saturate(fraction) * region.zw;
}

float sampleElevation(float2 position) {
  float2 bytes = heightAtlas.eval(toAtlasPoint(position, innerHeightRegion, outerHeightRegion)).rg;
  return (bytes.x * 256.0 + bytes.y) / 257.0 * maxElevationM;
}

float hashCell(float2 cell) {
  float2 phase = fract(cell * float2(0.7548777, 0.5698403)) + 1.0;
  return fract(61.0 * phase.x * phase.y * (phase.x + phase.y));
}

float sampleNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  float bottom = mix(hashCell(cell), hashCell(cell + float2(1, 0)), weight.x);
  float top = mix(hashCell(cell + float2(0, 1)), hashCell(cell + float2(1, 1)), weight.x);
  return mix(bottom, top, weight.y) - 0.5;
}

float3 shadeGround(float3 ray, float depthM, float3 horizonColor) {
  float3 point = camera + ray * depthM;
  float3 color = colorAtlas.eval(toAtlasPoint(point.xy, innerColorRegion, outerColorRegion)).rgb;
  if (grainStrength > 0.0) {
    float2 grainPoint = point.xy / radiiM.x * 150.0;
    float grain = sampleNoise(grainPoint) + sampleNoise(2.7 * grainPoint.yx);
    color *= 1.0 + grainStrength * grain * (1.0 - smoothstep(0.3, 2.0, depthM / radiiM.x));
  }
  float clarity = exp(-pow(depthM / hazeDepthM, 1.7));
  float valleyFactor = saturate(1.0 - (point.z - baseElevationM) / heightM);
  float valleyHaze = clarity * (1.0 - clarity * clarity) * valleyFactor * valleyFactor * valleyFactor;
  color = mix(color, hazeColor, 1.0 - clarity + valleyHaze);
  return mix(color, horizonColor, smoothstep(0.1 * farDepthM, farDepthM, depthM));
}

// Returns the depth of the ground, or at least farDepthM for the sky.
float marchRay(float3 ray) {
  float depthM = nearDepthM;
  if (ray.z < 0.0) depthM = max(depthM, (maxElevationM - camera.z) / ray.z);
  float previousDepthM = depthM;
  float previousGapM = 1.0;

  for (int stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    float3 point = camera + ray * depthM;
    if (depthM > farDepthM || (ray.z >= 0.0 && point.z > maxElevationM)) return farDepthM;
    float gapM = point.z - sampleElevation(point.xy);
    if (gapM <= 0.0) return mix(previousDepthM, depthM, previousGapM / (previousGapM - gapM));

    previousDepthM = depthM;
    previousGapM = gapM;
    // A ray that grazes the ground takes longer steps late in the loop, so that it still arrives.
    float minStepM = MIN_STEP_PER_DEPTH * depthM * max(1.0, 0.25 * float(stepIndex - 40));
    depthM += max(gapM / max(0.3, MAX_SLOPE - ray.z), minStepM);
  }
  return ray.z < 0.0 ? depthM : farDepthM;
}

half4 main(float2 pixel) {
  float2 tangent = (pixel - vanishingPoint) / focalLengthPx;
  float3 ray = float3(forward + tangent.x * float2(forward.y, -forward.x), -tangent.y / EXAGGERATION);
  float skyX = skyRegion.x + fract(atan(ray.x, ray.y) / 6.2831853) * skyRegion.z;

  float depthM = marchRay(ray);
  if (depthM < farDepthM) {
    return half4(shadeGround(ray, depthM, colorAtlas.eval(float2(skyX, skyRegion.y)).rgb), 1);
  }
  float edgeY = vanishingPoint.y + (camera.z - baseElevationM) * EXAGGERATION * focalLengthPx / farDepthM;
  float skyFraction = saturate((edgeY - pixel.y) / max(1.0, edgeY));
  return colorAtlas.eval(float2(skyX, skyRegion.y + skyFraction * skyRegion.w));
}
`;
