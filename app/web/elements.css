/* React Native's defaults, for the kit's own elements. Any style that a component gives wins over this layer. */
@layer kit {
  [data-kit] {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
  }

  [data-kit='box'],
  [data-kit='list'],
  [data-kit='touchable'] {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    background-color: transparent;
    list-style: none;
  }

  [data-kit='list'] {
    flex: 1;
    overflow: hidden auto;
  }

  [data-kit='touchable'] {
    overflow: clip;
    cursor: pointer;
    touch-action: manipulation;
  }

  [data-kit='touchable'][aria-disabled] {
    cursor: auto;
  }

  @media (hover: hover) {
    [data-kit='touchable']:not([aria-disabled]):hover {
      background-image: linear-gradient(#8882, #8882);
    }
  }

  [data-kit='touchable']:not([aria-disabled]):active::after {
    content: '';
    position: absolute;
    inset: 0;
    background: var(--pressed);
    pointer-events: none;
  }

  [data-kit='words'] {
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  [data-lines] {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: clip;
    text-overflow: ellipsis;
  }

  [data-lines='1'] {
    display: block;
    min-width: 0;
    white-space: nowrap;
  }

  [data-kit='words'] > [data-kit='words'] {
    white-space: inherit;
  }

  [data-selectable='true'] {
    user-select: text;
  }

  [data-selectable='false'],
  [data-kit='glyph'] {
    user-select: none;
  }

  [data-kit='glyph'] {
    width: 1em;
    font-family: Ionicons;
    line-height: 1;
  }

  [data-kit='initials'] {
    display: flex;
    flex-shrink: 0;
    align-items: center;
    justify-content: center;
    border-radius: 50%;
  }
}
