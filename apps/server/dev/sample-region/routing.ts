import TinyQueue from 'tinyqueue';
import { CELL_COUNT, NEIGHBOR_STEPS } from './lattice';

/** Returns the cost per meter of entering `cell` at `grade` (rise over run). */
type CostFunction = (cell: number, grade: number) => number;

/** Returns the cells of the cheapest route over land, by Dijkstra's algorithm. */
export function findRoute(
  elevations: Float32Array,
  startCell: number,
  endCell: number,
  getCost: CostFunction,
): number[] {
  const costs = new Float64Array(CELL_COUNT).fill(Infinity);
  const previousCells = new Int32Array(CELL_COUNT);
  const queue = new TinyQueue(
    [{ cell: startCell, cost: 0 }],
    (first, second) => first.cost - second.cost,
  );
  costs[startCell] = 0;

  for (let entry = queue.pop(); entry?.cell !== endCell; entry = queue.pop()) {
    if (entry === undefined) throw new Error(`No land route from cell ${startCell} to ${endCell}`);
    if (entry.cost > costs[entry.cell]!) continue;
    for (const { cellStep, distanceM } of NEIGHBOR_STEPS) {
      const cell = entry.cell + cellStep;
      if (elevations[cell]! <= 0 || costs[cell]! <= entry.cost) continue;
      const grade = Math.abs(elevations[cell]! - elevations[entry.cell]!) / distanceM;
      const cost = entry.cost + distanceM * getCost(cell, grade);
      if (cost >= costs[cell]!) continue;
      costs[cell] = cost;
      previousCells[cell] = entry.cell;
      queue.push({ cell, cost });
    }
  }

  const route = [endCell];
  while (route.at(-1) !== startCell) route.push(previousCells[route.at(-1)!]!);
  return route.reverse();
}
