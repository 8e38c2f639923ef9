export const SetupSteps = () => null;
