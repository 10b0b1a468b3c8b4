"""Trains the fraction reader and exports it to ONNX. The app, its build and its tests never run this.

Needs PyTorch (CPU), Pillow, NumPy, fontTools and onnx, and a few hundred free Latin fonts:

    python scripts/fraction-model/train.py /usr/share/fonts assets/models/fraction-reader.onnx
"""

import argparse
from functools import partial
from multiprocessing import Pool
from pathlib import Path

import numpy as np
import torch
from torch import nn

from strips import CLASSES, FRACTION_DIGITS, STRIP_HEIGHT, STRIP_WIDTH, Face, find_font_families, render_strip

TRAINING_STRIP_COUNT = 140_000
VALIDATION_STRIP_COUNT = 3_000
BATCH_SIZE = 48
STEP_COUNT = 14_000
LEARNING_RATE = 0.006
THREAD_COUNT = 2

Dataset = tuple[torch.Tensor, torch.Tensor]


def build_block(input_channels: int, output_channels: int, kernel=(3, 3), padding=(1, 1), dilation=1) -> nn.Module:
    convolution = nn.Conv2d(input_channels, output_channels, kernel, padding=padding, dilation=dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(output_channels), nn.ReLU(inplace=True))


def build_network() -> nn.Module:
    """Maps [batch, 1, 32, width] to logits of shape [batch, class, width / 4]."""
    return nn.Sequential(
        build_block(1, 16),
        nn.MaxPool2d(2),
        build_block(16, 32),
        nn.MaxPool2d(2),
        build_block(32, 48),
        build_block(48, 32),
        nn.MaxPool2d((2, 1)),
        build_block(32, 64, kernel=(4, 3), padding=(0, 1)),
        build_block(64, 64, kernel=(1, 3), padding=(0, 2), dilation=(1, 2)),
        nn.Conv2d(64, len(CLASSES), 1),
        nn.Flatten(1, 2),
    )


def render_dataset(families: list[list[Face]], seeds: range) -> Dataset:
    with Pool(THREAD_COUNT) as pool:
        images, labels = zip(*pool.map(partial(render_strip, families), seeds))
    return torch.from_numpy(np.stack(images)).unsqueeze(1), torch.from_numpy(np.stack(labels))


def normalize_images(images: torch.Tensor) -> torch.Tensor:
    pixels = images.float()
    return (pixels - pixels.mean((2, 3), keepdim=True)) / (pixels.std((2, 3), keepdim=True) + 1)


def measure_fraction_accuracy(network: nn.Module, dataset: Dataset) -> float:
    """Returns the share of fraction columns that the network labels correctly."""
    images, labels = dataset
    network.eval()
    with torch.no_grad():
        predictions = torch.cat([network(normalize_images(batch)).argmax(1) for batch in images.split(BATCH_SIZE)])
    network.train()
    is_fraction = (labels >= 1) & (labels <= len(FRACTION_DIGITS))
    return (predictions == labels)[is_fraction].float().mean().item()


def train_network(training_set: Dataset, validation_set: Dataset) -> nn.Module:
    images, labels = training_set
    network = build_network().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(network.parameters(), LEARNING_RATE)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, total_steps=STEP_COUNT, pct_start=0.05)
    for step in range(1, STEP_COUNT + 1):
        indices = torch.randint(len(images), (BATCH_SIZE,))
        # The app normalises a whole line, so a strip's own mean and deviation are only approximate.
        gain = torch.empty(BATCH_SIZE, 1, 1, 1).uniform_(0.7, 1.3)
        batch = normalize_images(images[indices]) * gain + 0.15 * torch.randn_like(gain)
        loss = nn.functional.cross_entropy(network(batch), labels[indices])
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        scheduler.step()
        if step % 1000 == 0:
            accuracy = measure_fraction_accuracy(network, validation_set)
            print(f"step {step}: {accuracy:.1%} of fraction columns correct in held-out fonts", flush=True)
    return network


def export_network(network: nn.Module, output_path: Path) -> None:
    torch.onnx.export(
        nn.Sequential(network, nn.Softmax(1)).eval(),
        (torch.zeros(1, 1, STRIP_HEIGHT, STRIP_WIDTH),),
        output_path,
        input_names=["strip"],
        output_names=["probabilities"],
        dynamic_axes={"strip": {3: "width"}, "probabilities": {2: "columns"}},
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the fraction reader.")
    parser.add_argument("font_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    families = find_font_families(arguments.font_directory)
    held_out_families = families[::15]
    training_families = [family for family in families if family not in held_out_families]
    validation_set = render_dataset(held_out_families, range(VALIDATION_STRIP_COUNT))
    training_seeds = range(VALIDATION_STRIP_COUNT, VALIDATION_STRIP_COUNT + TRAINING_STRIP_COUNT)
    training_set = render_dataset(training_families, training_seeds)

    torch.manual_seed(0)
    torch.set_num_threads(THREAD_COUNT)
    export_network(train_network(training_set, validation_set), arguments.output_path)


if __name__ == "__main__":
    main()
