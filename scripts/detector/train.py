"""Trains one network for a set time, resuming from its checkpoint: python train.py outline|edge FOLDER MINUTES RATE"""
import json
import sys
import time
from pathlib import Path
from random import random

import numpy as np
import torch
from network import Network
from torch.nn import functional as F

MODELS = Path(__file__).parents[2] / "src/services/scanner/detect/models"
SPARSITY = 0.15


def recoloured(rgb):
    count = len(rgb)
    grey = torch.full((3, 3), 1 / 3)
    saturation = torch.empty(count, 1, 1).uniform_(0.4, 1.4)
    gain = torch.empty(count, 1, 1).uniform_(0.75, 1.2) * (1 + torch.randn(count, 3, 1) * 0.025)
    matrix = (grey + (torch.eye(3) - grey) * saturation) * gain
    planes = rgb.permute(0, 3, 1, 2).contiguous().float()
    return torch.bmm(matrix, planes.flatten(2)).clamp_(0, 255).view(planes.shape)


def outline_loss(network, rgb, mask, is_page):
    for axis in (1, 2):
        if random() < 0.5:
            rgb, mask = rgb.flip(axis), mask.flip(axis)
    if random() < 0.5:
        rgb, mask = rgb.transpose(1, 2), mask.transpose(1, 2)
    logits, page_logit = network(recoloured(rgb))
    mask, found = mask / 255, logits.sigmoid()
    shared = (found * mask).sum((1, 2))
    overlap = (shared + 20) / ((found + mask).sum((1, 2)) - shared + 20)
    presence = F.binary_cross_entropy_with_logits(page_logit, is_page.float())
    return 2 * F.binary_cross_entropy_with_logits(logits, mask) + ((1 - overlap) * is_page).mean() + 0.25 * presence


def edge_loss(network, rgb, rows):
    if random() < 0.5:
        rgb, rows = rgb.flip(2), rows.flip(1)
    logits, _ = network(recoloured(rgb))
    rows = rows.float()[:, None]
    # The edge's row is shared between its two nearest cells. One more class, fixed at zero, means "not in this strip".
    target = (1 - (torch.arange(logits.shape[1])[:, None] + 0.5 - rows).abs()).clamp(min=0)
    return F.cross_entropy(F.pad(logits, (0, 0, 0, 1)), torch.cat([target, (rows < 0).float()], 1))


def load_samples(folder, name):
    shards = [list(np.load(path).values()) for path in sorted(folder.glob(f"{name}-*.npz"))]
    return [torch.from_numpy(np.concatenate(field)) for field in zip(*shards)]


def train(name, folder, minutes, rate):
    network, checkpoint = Network(name).to(memory_format=torch.channels_last), folder / f"{name}.pt"
    if checkpoint.exists():
        network.load_state_dict(torch.load(checkpoint))
    samples = load_samples(folder, name)
    loss_of, batch = {"outline": (outline_loss, 32), "edge": (edge_loss, 128)}[name]
    kernels = [layer[0].weight for layer in network.layers[1:]]
    others = [parameter for parameter in network.parameters() if all(parameter is not kernel for kernel in kernels)]
    optimisers = [Orthogonal(kernels), torch.optim.AdamW(others, weight_decay=0, fused=True)]
    start, losses = time.time(), []
    while (progress := (time.time() - start) / 60 / minutes) < 1:
        picks = torch.randint(len(samples[0]), (batch,))
        loss = loss_of(network, *(field[picks] for field in samples))
        network.zero_grad()
        (loss + SPARSITY * network.activity().clamp(min=0.27)).backward()
        for optimiser in optimisers:
            optimiser.param_groups[0]["lr"] = rate * min(progress * 50, 1, (1 - progress) * 1.4 + 0.01)
            optimiser.step()
        losses.append(loss.item())
        if len(losses) % 500 == 0:
            print(f"{progress:.0%} step {len(losses)} loss {np.mean(losses[-500:]):.4f}", flush=True)
            torch.save(network.state_dict(), checkpoint)
    torch.save(network.state_dict(), checkpoint)
    (MODELS / f"{name}.json").write_text(json.dumps(network.export()))


class Orthogonal(torch.optim.Optimizer):
    """Muon (orthogonalised momentum) for convolution kernels, which torch.optim.Muon does not take."""

    def __init__(self, kernels):
        super().__init__(kernels, {"lr": 0})

    @torch.no_grad()
    def step(self):
        rate = self.param_groups[0]["lr"]
        for kernel in self.param_groups[0]["params"]:
            momentum = self.state[kernel].setdefault("momentum", torch.zeros_like(kernel)).lerp_(kernel.grad, 0.07)
            update = kernel.grad.lerp(momentum, 0.93).flatten(1)
            update = update / (update.norm() + 1e-12)
            for _ in range(5):
                gram = update @ update.T
                update = 3.4445 * update + (2.0315 * gram @ gram - 4.775 * gram) @ update
            kernel.mul_(1 - rate * 0.05).sub_(update.view(kernel.shape), alpha=rate * 3)


if __name__ == "__main__":
    torch.set_flush_denormal(True)
    train(sys.argv[1], Path(sys.argv[2]), float(sys.argv[3]), float(sys.argv[4]))
