"""Joining of consecutive edges, so that a road is sent as one shape and not one for each block."""

from collections.abc import Collection, Sequence

from roadcue.roads.graph import Edge, get_turn_cost

# The app projects each fix onto whole shapes, so their length is bounded.
MAX_CHAIN_LENGTH_M = 3000


def find_chain_successor(edge: Edge) -> Edge | None:
    """Return the continuation, if `edge` is also the main way into it, in both directions."""
    successor = edge.continuation
    if successor is None or successor.way.is_tunnel != edge.way.is_tunnel:
        return None
    if edge.reverse is not None and successor.reverse is not None:
        return successor if successor.reverse.continuation is edge.reverse else None
    if edge.reverse is not None or successor.reverse is not None:
        return None
    merging_edges = [other for other in successor.predecessors if other.continuation is successor]
    main_edge = min(merging_edges, key=lambda other: get_turn_cost(other, successor))
    return successor if main_edge is edge else None


def build_chains(edges: Sequence[Edge], selected_edges: Collection[Edge]) -> list[list[Edge]]:
    """Cover `selected_edges` with chains. A two-way chain stands for both of its directions."""
    candidates = [
        edge for edge in edges if edge in selected_edges or edge.reverse in selected_edges
    ]
    successors = {edge: find_chain_successor(edge) for edge in candidates}
    inner_edges = set(successors.values())
    unchained_edges = set(candidates)
    chains: list[list[Edge]] = []
    # Starting at the heads gives the longest chains. The edges that remain form rings.
    for head in sorted(candidates, key=lambda edge: edge in inner_edges):
        edge: Edge | None = head
        length_m = float("inf")
        while edge is not None and edge in unchained_edges:
            if length_m + edge.length_m > MAX_CHAIN_LENGTH_M:
                chains.append([])
                length_m = 0
            chains[-1].append(edge)
            length_m += edge.length_m
            unchained_edges -= {edge, edge.reverse}
            edge = successors[edge]
    return chains
