// Stands in for CSS imports: under Jest, NativeWind passes `className` through as a prop.
