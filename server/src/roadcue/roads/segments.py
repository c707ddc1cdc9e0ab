"""A spatial index over the straight segments of the graph's edges."""

from collections.abc import Sequence

import numpy as np
import shapely

from roadcue.roads.graph import Edge
from roadcue.roads.plane import get_headings_deg


class SegmentIndex:
    """Parallel arrays with one item for each segment, in the segment's driving direction."""

    def __init__(self, edges: Sequence[Edge], tolerance_m: float) -> None:
        lines = shapely.simplify([edge.line for edge in edges], tolerance_m)
        points, edge_indexes = shapely.get_coordinates(lines, return_index=True)
        is_segment = edge_indexes[:-1] == edge_indexes[1:]
        self.edges = edges
        self.edge_indexes = edge_indexes[:-1][is_segment]
        self.starts = points[:-1][is_segment]
        ends = points[1:][is_segment]
        self.headings_deg = get_headings_deg(self.starts, ends)
        self.lines = np.asarray(shapely.linestrings(np.stack([self.starts, ends], axis=1)))
        self.tree = shapely.STRtree(self.lines)

    def get_edge(self, segment_index: int) -> Edge:
        return self.edges[self.edge_indexes[segment_index].item()]
